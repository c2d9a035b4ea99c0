export { Action } from './Action';
export { Message } from './Message';
export { Panel } from './Panel';
export { Picker } from './Picker';
