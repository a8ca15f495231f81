export { FileSummary } from './components/FileSummary';
export { useOpenableFile } from './hooks/useOpenableFile';
export { pickFilesToSend, type KeptFile } from './pickFilesToSend';
export { cancelDownloads } from './store/downloads';
