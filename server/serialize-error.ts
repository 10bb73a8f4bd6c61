interface SerializedError {
  name: string;
  code?: unknown;
  stackFrames?: string[];
  cause?: SerializedError;
}

/** Reduces `error` to what is safe to log. Messages are omitted: database and SMTP errors quote personal data. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { name: typeof error };
  return {
    name: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    stackFrames: error.stack
      ?.replace(error.message, "")
      .split("\n")
      .slice(1)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
