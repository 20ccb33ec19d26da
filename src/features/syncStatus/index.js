export {default as SyncBadge} from './components/SyncBadge';
export {default as SyncBanner} from './components/SyncBanner';
export {selectOverallStatus, selectStatusCount, selectUnsentCount} from './selectors';
