import { ListRow } from '../../ui/ListRow.js';

export function TownRow({ town, icon = 'city-variant-outline', onPress }) {
  return (
    <ListRow
      icon={icon}
      title={town.name}
      subtitle={[town.region, town.country].filter(Boolean).join(', ')}
      onPress={() => onPress(town)}
    />
  );
}
