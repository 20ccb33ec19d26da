const listeners = new Set();

/** Does what a phone does with a `fairjot://` link. */
export function openLink(url) {
  listeners.forEach(listener => listener(url));
}

export const links = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
