import { z } from 'zod/v4';

import { parseJson } from '../../common/parseJson';
import { LOCAL_ID_PATTERN } from './herdrIds';

// Unknown keys are ignored, and an optional field of an unexpected type counts as absent.
const idSchema = z.string().regex(LOCAL_ID_PATTERN);
const optionalTextSchema = z.string().min(1).optional().catch(undefined);

/** Drops invalid elements, so that one cannot hide the others. */
function createRecordListSchema<Schema extends z.ZodType>(recordSchema: Schema) {
  return z.array(z.unknown()).transform((elements) =>
    elements.flatMap((element) => {
      const result = recordSchema.safeParse(element);
      return result.success ? [result.data] : [];
    }),
  );
}

const paneSchema = z.object({
  pane_id: idSchema,
  terminal_id: z.string(),
  workspace_id: idSchema,
  tab_id: idSchema,
  agent: optionalTextSchema,
  display_agent: optionalTextSchema,
  agent_status: optionalTextSchema,
  agent_session: z
    .object({ agent: z.string(), kind: z.literal('id'), value: z.string() })
    .optional()
    .catch(undefined),
  label: optionalTextSchema,
  title: optionalTextSchema,
  terminal_title: optionalTextSchema,
  cwd: optionalTextSchema,
  foreground_cwd: optionalTextSchema,
  restore_error: optionalTextSchema,
});

const treeSchema = z.object({
  version: z.string(),
  workspaces: createRecordListSchema(z.object({ workspace_id: idSchema, label: z.string() })),
  tabs: createRecordListSchema(z.object({ tab_id: idSchema, label: z.string() })),
  panes: createRecordListSchema(paneSchema),
  layouts: createRecordListSchema(z.object({ focused_pane_id: z.string() })).catch([]),
  agents: createRecordListSchema(
    z.object({ pane_id: z.string(), state_change_seq: z.number() }),
  ).catch([]),
});

export type HerdrPane = z.infer<typeof paneSchema>;
export type HerdrTree = z.infer<typeof treeSchema>;

export const sessionListSchema = z.object({ sessions: z.array(z.unknown()) });

const errorResponseSchema = z.object({ error: z.object({ code: z.string() }) });

export const snapshotResponseSchema = z.object({ result: z.object({ snapshot: treeSchema }) });

const createdPaneSchema = z.object({ pane_id: idSchema });

/** Yields the local id of the pane that a split, a new tab or a new workspace added. */
export const creationResponseSchema = z
  .object({
    result: z.union([
      z.object({ pane: createdPaneSchema }),
      z.object({ root_pane: createdPaneSchema }),
    ]),
  })
  .transform(({ result }) => ('pane' in result ? result.pane : result.root_pane).pane_id);

const processIdSchema = z.int().positive();

export const processInfoResponseSchema = z.object({
  result: z.object({
    process_info: z.object({
      shell_pid: processIdSchema.optional().catch(undefined),
      foreground_processes: createRecordListSchema(z.object({ pid: processIdSchema })).catch([]),
    }),
  }),
});

const layoutSchema = z.object({
  workspace_id: idSchema,
  panes: z.array(
    z.object({ pane_id: z.string(), rect: z.object({ width: z.number(), height: z.number() }) }),
  ),
});

export type HerdrLayout = z.infer<typeof layoutSchema>;

export const layoutResponseSchema = z.object({
  result: z.object({ snapshot: z.object({ layouts: createRecordListSchema(layoutSchema) }) }),
});

export const terminalMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('terminal.frame'), bytes: z.string() }),
  z.object({ type: z.literal('terminal.closed'), reason: optionalTextSchema }),
]);

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseWithSchema<Schema extends z.ZodType>(
  schema: Schema,
  text: string,
): z.output<Schema> | undefined {
  return schema.safeParse(parseJson(text)).data;
}

/** Startup files and herdr's warnings share standard error with the error response. */
export function findApiError(lines: string[]): { code: string } | undefined {
  return lines.map((line) => parseWithSchema(errorResponseSchema, line)).find(Boolean)?.error;
}
