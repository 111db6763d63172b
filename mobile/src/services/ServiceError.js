/** A failure of a device service that a screen explains to the user by its `code`. */
export class ServiceError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
  }
}
