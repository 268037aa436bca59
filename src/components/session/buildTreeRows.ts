import type { MultiplexerKind } from '../../types/host';
import type { Container, PaneKey } from '../../types/pane';
import type { MultiplexerProblem, MultiplexerSection } from '../../types/session';

export type TreeRow = { key: string } & (
  | { type: 'section'; kind: MultiplexerKind }
  | { type: 'loading' }
  | { type: 'problem'; kind: MultiplexerKind; problem: MultiplexerProblem }
  | { type: 'empty'; kind: MultiplexerKind }
  | { type: 'group'; name: string; paneCount: number; isCollapsed: boolean }
  | { type: 'subgroup'; name: string }
  | { type: 'pane'; paneKey: PaneKey; isLast: boolean }
);

/** Flattens the trees for a virtualized list. `collapsedKeys` holds the keys of `group` rows. */
export function buildTreeRows(sections: MultiplexerSection[], collapsedKeys: string[]): TreeRow[] {
  return sections.flatMap((section) => [
    { key: section.kind, type: 'section', kind: section.kind },
    ...buildNoticeRows(section),
    ...buildGroupRows(section, collapsedKeys),
  ]);
}

function buildNoticeRows(section: MultiplexerSection): TreeRow[] {
  const { kind, isLoaded, containers, problems, canCreateSession } = section;
  if (!isLoaded) return [{ key: `${kind}/loading`, type: 'loading' }];

  // After any other problem, a tree without containers may not be empty.
  const hasNoServerError = problems.every(({ code }) => code === 'notRunning');
  if (containers.length === 0 && canCreateSession && hasNoServerError) {
    return [{ key: `${kind}/empty`, type: 'empty', kind }];
  }
  return problems.map((problem, index) => ({
    key: `${kind}/problem/${index}`,
    type: 'problem',
    kind,
    problem,
  }));
}

function buildGroupRows(section: MultiplexerSection, collapsedKeys: string[]): TreeRow[] {
  const childrenByParentId = new Map<string | undefined, Container[]>();
  for (const container of section.containers) {
    const siblings = childrenByParentId.get(container.parentId) ?? [];
    siblings.push(container);
    childrenByParentId.set(container.parentId, siblings);
  }

  return (childrenByParentId.get(undefined) ?? []).flatMap(({ id, name }) => {
    const key = `${section.kind}/group/${id}`;
    const children = childrenByParentId.get(id) ?? [];
    const paneCount = children.reduce((count, { paneIds }) => count + paneIds.length, 0);
    const isCollapsed = collapsedKeys.includes(key) || paneCount === 0;
    const groupRow: TreeRow = { key, type: 'group', name, paneCount, isCollapsed };
    if (isCollapsed) return [groupRow];

    const rows = children.flatMap((child) => buildSubgroupRows(section, child));
    const lastRow = rows.at(-1);
    if (lastRow?.type === 'pane') lastRow.isLast = true;
    return [groupRow, ...rows];
  });
}

function buildSubgroupRows(section: MultiplexerSection, container: Container): TreeRow[] {
  const key = `${section.kind}/subgroup/${container.id}`;
  const paneRows = container.paneIds
    .flatMap((paneId) => section.paneKeysById[paneId] ?? [])
    .map((paneKey): TreeRow => ({
      key: `${key}/${paneKey}`,
      type: 'pane',
      paneKey,
      isLast: false,
    }));
  return paneRows.length > 0 ? [{ key, type: 'subgroup', name: container.name }, ...paneRows] : [];
}
