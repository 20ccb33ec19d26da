/** A refusal of one operation. `code` is stable and reaches the user as a translated sentence. */
export class OperationError extends Error {
  constructor(code, message, field) {
    super(message);
    this.name = 'OperationError';
    this.code = code;
    this.field = field;
  }
}

export function assertPermitted(isPermitted, operation) {
  if (!isPermitted) {
    throw new OperationError(
      'FORBIDDEN',
      `The member may not apply ${operation.op} to lead ${operation.leadId}`,
    );
  }
}

export function assertLeadExists(lead, leadId) {
  if (!lead) {
    throw new OperationError('LEAD_NOT_FOUND', `Lead ${leadId} does not exist`);
  }
  if (lead.erased) {
    throw new OperationError('LEAD_ERASED', `Lead ${leadId} has been erased`);
  }
}
