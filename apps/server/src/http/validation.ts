import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import * as v from 'valibot';

interface ValibotTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
}

/** A fastify instance whose routes take their request and response types from valibot schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ValibotTypeProvider
>;

/** Keeps the schema and input, because only the error handler knows the request's language. */
export class ValidationError extends Error {
  constructor(
    readonly schema: v.GenericSchema,
    readonly input: unknown,
  ) {
    super('Input does not match its schema');
  }
}

export function parseInput<Output>(schema: v.GenericSchema<unknown, Output>, input: unknown): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) throw new ValidationError(schema, input);
  return result.output;
}

export function registerValidation(app: App): void {
  app.setValidatorCompiler<v.GenericSchema>(({ schema }) => (input) => ({ value: parseInput(schema, input) }));
  // Response schemas type the handlers and describe the API. They do not filter a response.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
}
