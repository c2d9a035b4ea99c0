export { printInBrowser as shareProtocol } from './printInBrowser';
