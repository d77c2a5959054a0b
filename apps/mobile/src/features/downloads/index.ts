export { DownloadGate } from './components/download-gate';
export { DownloadList } from './components/download-list';
export { DownloadResumer } from './components/download-resumer';
export { DownloadsRow } from './components/downloads-row';
export { usePartsDownload, usePresentParts } from './use-parts';
