import {XMLParser} from 'fast-xml-parser';

const parser = new XMLParser({preserveOrder: true, ignoreDeclaration: true});

function convertNode(node) {
  const [[tag, children]] = Object.entries(node);
  switch (tag) {
    case 'dict':
      // Children alternate between a key and its value.
      return Object.fromEntries(
        children.flatMap((child, index) =>
          child.key
            ? [[convertNode(child), convertNode(children[index + 1])]]
            : [],
        ),
      );
    case 'array':
      return children.map(convertNode);
    case 'true':
    case 'false':
      return tag === 'true';
    default:
      return children[0]?.['#text'];
  }
}

export function parsePlist(xml) {
  return convertNode(parser.parse(xml)[0].plist[0]);
}
