/** Returns the lead's attachments of one kind, newest first. */
export function listAttachments(lead, kind) {
  return lead.attachments.filter(attachment => attachment.kind === kind).reverse();
}
