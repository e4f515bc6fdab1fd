export class CorruptValueError extends Error {
  constructor(key) {
    super(`Stored value of key "${key}" is missing or malformed`);
    this.key = key;
  }
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion) {
    super(
      `Stored schemaVersion ${schemaVersion} is newer than this release supports`,
    );
  }
}
