/** No answer, or a server in trouble. The same request may work later. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor() {
    super('The server cannot be reached. Check your connection and try again');
  }
}

/** The change could not be stored on this device, so it was not made. */
export class StorageFull extends Error {
  override readonly name = 'StorageFull';

  constructor() {
    super(
      'Not saved: this device has no storage left. Free some and try again',
    );
  }
}
