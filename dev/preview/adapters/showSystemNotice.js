const NOTICE_DURATION_MS = 4000;

/** Describes what a phone would do outside the app. */
export function showSystemNotice(text) {
  document.querySelector('.system-notice')?.remove();
  const notice = document.createElement('div');
  notice.className = 'system-notice';
  notice.textContent = text;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
