export {default as ConflictSection} from './components/ConflictSection';
export {default as ReplacedValuesSection} from './components/ReplacedValuesSection';
export {default as SyncBadge} from './components/SyncBadge';
export {default as SyncBanner} from './components/SyncBanner';
export {selectUnsentCount} from './selectors';
