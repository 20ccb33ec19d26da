export const SyncBanner = () => null;
export const SyncBadge = () => null;
export const ConflictSection = () => null;
