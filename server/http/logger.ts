import type { RequestHandler } from 'express';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';

/** Omits the message, in which libraries quote query parameters, bodies and email addresses. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack ?? '';
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: stack.replace(error.message, '').match(/(?<=^ {4}at ).*/gm),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `logger.error({ err }, 'message')`; without a message pino copies the error's. */
export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Logs the route pattern and the status, and no URL, header, IP address or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
