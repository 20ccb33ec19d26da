export {default as SyncBadge} from './components/SyncBadge';
export {default as SyncBanner} from './components/SyncBanner';
export {selectUnsentCount} from './selectors';
