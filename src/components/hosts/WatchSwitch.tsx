import { SwitchRow } from '../forms/SwitchRow';

interface WatchSwitchProps {
  isWatched: boolean;
  onChange(isWatched: boolean): void;
}

export function WatchSwitch({ isWatched, onChange }: WatchSwitchProps) {
  return (
    <SwitchRow
      icon="eye"
      label="Watch from Hosts"
      detail="Stay connected while Beckon is open"
      isOn={isWatched}
      onChange={onChange}
    />
  );
}
