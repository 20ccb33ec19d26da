import {listAttachments} from '@fairjot/domain';

export function listAttachmentsByNewest(lead, kind) {
  return listAttachments(lead, kind).reverse();
}
