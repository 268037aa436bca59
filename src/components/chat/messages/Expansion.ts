/** The list owns this state, because it reuses a cell for other messages. */
export interface Expansion {
  isExpanded: boolean;
  onToggle(): void;
}
