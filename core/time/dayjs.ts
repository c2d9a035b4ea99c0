import dayjs from 'dayjs';
import 'dayjs/locale/de-at.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export { dayjs };
