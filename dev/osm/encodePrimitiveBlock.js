// Field numbers follow osmformat.proto of the OpenStreetMap PBF format.
import { PbfWriter } from 'pbf';

const COORDINATE_UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPE_CODES = { node: 0, way: 1, relation: 2 };

function createStringTable() {
  // Index 0 is reserved: it ends the tags of a dense node.
  const indexes = new Map([[null, 0]]);
  return {
    getIndex(text) {
      if (!indexes.has(text)) indexes.set(text, indexes.size);
      return indexes.get(text);
    },
    listStrings: () => [...indexes.keys()].map((text) => text ?? ''),
  };
}

function encodeDeltas(values) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeCoordinates(degrees) {
  return encodeDeltas(degrees.map((value) => Math.round(value * COORDINATE_UNITS_PER_DEGREE)));
}

function indexTags(stringTable, tags = {}) {
  return Object.entries(tags)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([key, value]) => [stringTable.getIndex(key), stringTable.getIndex(String(value))]);
}

function writeDenseNodes({ nodes, stringTable }, writer) {
  const tagIndexes = nodes.flatMap(({ tags }) => [...indexTags(stringTable, tags).flat(), 0]);
  writer.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
  writer.writePackedSVarint(8, encodeCoordinates(nodes.map(({ lat }) => lat)));
  writer.writePackedSVarint(9, encodeCoordinates(nodes.map(({ lon }) => lon)));
  writer.writePackedVarint(10, tagIndexes);
}

function writeIdAndTags({ id, tags }, stringTable, writer) {
  const tagIndexes = indexTags(stringTable, tags);
  const keyIndexes = tagIndexes.map(([keyIndex]) => keyIndex);
  const valueIndexes = tagIndexes.map(([, valueIndex]) => valueIndex);
  writer.writeVarintField(1, id);
  writer.writePackedVarint(2, keyIndexes);
  writer.writePackedVarint(3, valueIndexes);
}

function writeWay({ way, stringTable }, writer) {
  writeIdAndTags(way, stringTable, writer);
  writer.writePackedSVarint(8, encodeDeltas(way.refs));
}

function writeRelation({ relation, stringTable }, writer) {
  const roleIndexes = relation.members.map(({ role = '' }) => stringTable.getIndex(role));
  const typeCodes = relation.members.map(({ type }) => MEMBER_TYPE_CODES[type]);
  writeIdAndTags(relation, stringTable, writer);
  writer.writePackedVarint(8, roleIndexes);
  writer.writePackedSVarint(9, encodeDeltas(relation.members.map(({ ref }) => ref)));
  writer.writePackedVarint(10, typeCodes);
}

function writeGroup({ nodes, ways = [], relations = [], stringTable }, writer) {
  if (nodes) writer.writeMessage(2, writeDenseNodes, { nodes, stringTable });
  for (const way of ways) writer.writeMessage(3, writeWay, { way, stringTable });
  for (const relation of relations) {
    writer.writeMessage(4, writeRelation, { relation, stringTable });
  }
}

function writeStringTable(strings, writer) {
  for (const text of strings) writer.writeStringField(1, text);
}

/** Encodes one PrimitiveBlock. `group` has exactly one of `nodes`, `ways` and `relations`. */
export function encodePrimitiveBlock(group) {
  const stringTable = createStringTable();
  const groupWriter = new PbfWriter();
  writeGroup({ ...group, stringTable }, groupWriter);

  const writer = new PbfWriter();
  writer.writeMessage(1, writeStringTable, stringTable.listStrings());
  writer.writeBytesField(2, groupWriter.finish());
  return writer.finish();
}
