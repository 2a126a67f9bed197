import { z } from 'zod';
import openApiDocument from '../../openapi.json' with { type: 'json' };

const jsonSchemaSchema = z.object({
  $ref: z.string().optional(),
  type: z.union([z.string(), z.array(z.string())]).optional(),
  format: z.string().optional(),
  enum: z.array(z.unknown()).optional(),
  get items() {
    return jsonSchemaSchema.optional();
  },
  get properties() {
    return z.record(z.string(), jsonSchemaSchema).optional();
  },
});

const operationSchema = z.object({
  security: z.array(z.record(z.string(), z.unknown())),
  parameters: z.array(z.object({ name: z.string(), in: z.string(), schema: jsonSchemaSchema })).default([]),
  requestBody: z.object({ content: z.record(z.string(), z.object({ schema: jsonSchemaSchema })) }).optional(),
});

const { paths, components } = z
  .object({
    paths: z.record(z.string(), z.record(z.string(), operationSchema)),
    components: z.object({ schemas: z.record(z.string(), jsonSchemaSchema) }),
  })
  .parse(openApiDocument);

export const OPERATIONS = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security, parameters, requestBody }]) => ({
    path,
    method: z.enum(['get', 'post', 'put', 'patch', 'delete']).parse(method),
    authentication: Object.keys(security[0] ?? {})[0] ?? 'public',
    parameters,
    bodySchema: requestBody?.content['application/json']?.schema,
  })),
);

export type JsonSchema = z.infer<typeof jsonSchemaSchema>;
export type Operation = (typeof OPERATIONS)[number];

export function resolveSchema(schema: JsonSchema) {
  return components.schemas[schema.$ref?.replace('#/components/schemas/', '') ?? ''] ?? schema;
}

export function fillPath(path: string, getValue: (parameterName: string) => string) {
  return path.replaceAll(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(getValue(name)));
}
