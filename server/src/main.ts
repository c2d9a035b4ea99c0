import { startServer } from './startServer';

const { PORT = '3000', HOST, DATA_DIR = 'data' } = process.env;
const { url } = await startServer({ port: Number(PORT), host: HOST, dataDir: DATA_DIR, publicDir: 'dist' });
console.log(`App      ${url}/app\nWebsite  ${url}/`);
