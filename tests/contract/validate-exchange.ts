import { Ajv } from 'ajv';
import addFormats from 'ajv-formats';

export type Exchange = { method: string; url: string; requestBody: unknown; status: number; responseBody: unknown };

type Content = { content?: { 'application/json'?: { schema: object } } };
type Parameter = { name: string; in: string; required?: boolean; schema: { type?: string } };
type Operation = {
  deprecated?: boolean;
  parameters?: Parameter[];
  requestBody?: Content;
  responses: Record<string, Content>;
};
type OpenApiDocument = { paths: Record<string, Record<string, Operation>>; components?: object };

/** Returns a function that lists how one exchange departs from the OpenAPI 3.0 document in `documentText`. */
export function createExchangeValidator(documentText: string): (exchange: Exchange) => string[] {
  const document: OpenApiDocument = JSON.parse(documentText, convertToJsonSchema);
  const bodyAjv = addFormats(new Ajv({ strict: false, allErrors: true, logger: false }));
  // Path and query parameters are text on the wire.
  const parameterAjv = addFormats(new Ajv({ strict: false, allErrors: true, logger: false, coerceTypes: true }));

  function validateValue(ajv: Ajv, label: string, schema: object | undefined, value: unknown): string[] {
    const isValid = schema === undefined || ajv.validate({ ...schema, components: document.components }, value);
    return isValid ? [] : [ajv.errorsText(ajv.errors, { dataVar: label })];
  }

  return ({ method, url, requestBody, status, responseBody }) => {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const match = findOperation(document, method, pathname);
    if (match === null) {
      return [`${method} ${pathname} is not an operation of the API`];
    }

    const { deprecated, parameters = [], requestBody: requestContent, responses } = match.operation;
    const parameterSchema = {
      properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
      required: parameters.filter(({ required }) => required).map(({ name }) => name),
      additionalProperties: false,
    };
    const queryEntries = [...searchParams].map(([name, value]) => [
      name,
      parameterSchema.properties[name]?.type === 'array' ? value.split(',') : value,
    ]);

    return [
      ...(deprecated ? ['the operation is deprecated'] : []),
      ...(status in responses ? [] : [`status ${status} is not documented`]),
      ...(requestContent === undefined && requestBody !== undefined ? ['the operation takes no request body'] : []),
      ...validateValue(parameterAjv, 'parameters', parameterSchema, {
        ...match.pathParameters,
        ...Object.fromEntries(queryEntries),
      }),
      ...validateValue(bodyAjv, 'request', requestContent?.content?.['application/json']?.schema, requestBody),
      ...validateValue(bodyAjv, 'response', responses[status]?.content?.['application/json']?.schema, responseBody),
    ].map((problem) => `${method} ${pathname}: ${problem}`);
  };
}

function findOperation(document: OpenApiDocument, method: string, pathname: string) {
  // A literal segment takes precedence over a parameter, and "{" sorts after every letter.
  for (const template of Object.keys(document.paths).sort()) {
    const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    const operation = document.paths[template]?.[method.toLowerCase()];
    if (match !== null && operation !== undefined) {
      return { operation, pathParameters: match.groups };
    }
  }
  return null;
}

/** A JSON reviver that rewrites the OpenAPI 3.0 keywords that JSON Schema defines differently. */
function convertToJsonSchema(_key: string, value: Record<string, unknown> | null) {
  if (value?.nullable === true) {
    return { anyOf: [{ ...value, nullable: undefined }, { type: 'null' }] };
  }
  if (typeof value?.exclusiveMinimum === 'boolean') {
    return { ...value, exclusiveMinimum: value.exclusiveMinimum ? value.minimum : undefined };
  }
  return value;
}
