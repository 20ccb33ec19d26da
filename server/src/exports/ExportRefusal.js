/** An expected reason for not producing a file. `code` is stored and shown to the admin. */
export class ExportRefusal extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ExportRefusal';
    this.code = code;
  }
}
