import {getDeviceSetting} from '../deviceSettings';
import {showSystemNotice} from './showSystemNotice';

export const share = {
  async shareFile({uri, fileName}) {
    Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
    return getDeviceSetting('shareOutcome') === 'shared' ? true : null;
  },
  shareTextFile: ({text, fileName, mimeType}) =>
    share.shareFile({uri: URL.createObjectURL(new Blob([text], {type: mimeType})), fileName}),
  // A download leaves no copy in the app.
  async deleteSharedFiles() {},
  shareText: async text => showSystemNotice(`The phone shares: ${text}`),
  // The numbers and addresses on the sample cards may exist, so the preview contacts nobody.
  openUrl: async url => showSystemNotice(`The phone opens: ${url}`),
};
