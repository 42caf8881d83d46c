import { formatTileKey } from '@embellie/domain/tiles';
import { DETAIL_LEVEL } from '../../functions/tiles/cellFormat.js';
import { joinLines, toPairs, toPoints } from './geometry.js';
import { createLineLabels } from './labels.js';

function getCellKey({ x, y }) {
  const z = DETAIL_LEVEL.zoom;
  return formatTileKey({ z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) });
}

/** Labels streets and rivers after joining their ways, most of which are shorter than the name. */
export function createLineLabelBuilder(spill) {
  function addNamedLine(labelClass, name, line) {
    spill.append(getCellKey(line[0]), [labelClass, name, toPairs(line)]);
  }

  function addLabels(cellBuilder) {
    for (const key of spill.listKeys()) {
      const groups = new Map();
      for (const [labelClass, name, pairs] of spill.read(key)) {
        const groupKey = `${labelClass.kind} ${name}`;
        if (!groups.has(groupKey)) groups.set(groupKey, { labelClass, name, lines: [] });
        groups.get(groupKey).lines.push(toPoints(pairs));
      }
      for (const { labelClass, name, lines } of groups.values()) {
        joinLines(lines)
          .flatMap((line) => createLineLabels(labelClass, name, line))
          .forEach(cellBuilder.addLabel);
      }
    }
  }

  return { addNamedLine, addLabels };
}
