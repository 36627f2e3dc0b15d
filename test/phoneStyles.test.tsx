// The browser accepts any CSS. These tests compile global.css for phones, as Metro does.
import {act, render, screen} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import {cssToReactNativeRuntimeOptions} from 'nativewind/dist/metro/common';
import {tailwindCli} from 'nativewind/dist/metro/tailwind';
import {readFileSync, readdirSync} from 'node:fs';
import {View} from 'react-native';
import {cssToReactNativeRuntime} from 'react-native-css-interop/dist/css-to-rn';

import 'react-native-css-interop/dist/runtime/components';

import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';
import ts from 'typescript';

import {Text} from '@/components/Text';
import {DARK_COLORS, LIGHT_COLORS} from '@/constants/colors';

const THEMES = [
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
];

async function compileStyles(platform) {
  const css = await tailwindCli(() => {}).getCSSForPlatform({
    platform,
    input: 'global.css',
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  return cssToReactNativeRuntime(Buffer.from(css), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
}

function isClassNameValue(literal) {
  const attribute = ts.findAncestor(literal, ts.isJsxAttribute);
  const isCompared = ts.findAncestor(
    literal,
    node =>
      ts.isBinaryExpression(node) &&
      /[=!]==/.test(node.operatorToken.getText()),
  );
  return /className$/i.test(attribute?.name.getText() ?? '') && !isCompared;
}

/** Reads className attributes, and any other string that holds a compiled class. */
function findClassNames(path, rules) {
  const classNames = [];

  function visitNode(node) {
    if (ts.isStringLiteral(node)) {
      const words = node.text.match(/\S+/g) ?? [];
      const hasCompiledClass = words.some(
        word => word.includes('-') && word in rules,
      );
      if (hasCompiledClass || isClassNameValue(node)) {
        classNames.push(...words);
      }
    }
    ts.forEachChild(node, visitNode);
  }

  const source = readFileSync(path, 'utf8');
  visitNode(ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true));
  return classNames;
}

function isDropped(rule) {
  // Autoprefixer adds vendor-prefixed duplicates, which phones do not need.
  return (
    !rule || rule.warnings?.some(({property}) => !property.startsWith('-'))
  );
}

function listSourcePaths() {
  return readdirSync('src', {recursive: true})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => `src/${path}`);
}

describe.each(['ios', 'android'])('styles on %s', platform => {
  let styles;

  beforeAll(async () => {
    styles = await compileStyles(platform);
    injectData(styles);
  });

  it('drops no class that the source uses', () => {
    const {rules} = styles;
    const droppedClasses = listSourcePaths().flatMap(path =>
      findClassNames(path, rules)
        .filter(name => isDropped(rules[name]))
        .map(name => `${path}: ${name}`),
    );
    expect(droppedClasses).toEqual([]);
  });

  it.each(THEMES)(
    'gives each colour variable its %s value',
    (theme, colors) => {
      const variables = Object.entries(styles.rootVariables);
      expect(variables).not.toEqual([]);
      for (const [name, values] of variables) {
        expect([name, values[theme].toUpperCase()]).toEqual([
          name,
          colors[name.replace('--color-', '')],
        ]);
      }
    },
  );

  it.each(THEMES)('renders classes in the %s theme', (theme, colors) => {
    render(
      <View role="alert" accessible className="bg-surface">
        <Text>Tokyo</Text>
      </View>,
    );
    act(() => colorScheme.set(theme));

    expect(screen.getByRole('alert')).toHaveStyle({
      backgroundColor: colors.surface.toLowerCase(),
    });
    expect(screen.getByText('Tokyo')).toHaveStyle({
      color: colors.text.toLowerCase(),
      fontFamily: 'PretendardStd-Regular',
      fontSize: 16,
    });
  });
});
