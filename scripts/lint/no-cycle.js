// eslint-plugin-import has such a rule, but it takes four times as long as all other rules together.
import { readFileSync } from 'node:fs';
import { dirname, relative, resolve } from 'node:path';
import ts from 'typescript';

const optionsByConfig = new Map();
const importsByFile = new Map();

function compilerOptionsFor(file) {
  const path = ts.findConfigFile(dirname(file), ts.sys.fileExists);
  if (!optionsByConfig.has(path)) {
    const { config } = ts.readConfigFile(path, ts.sys.readFile);
    optionsByConfig.set(path, ts.parseJsonConfigFileContent(config, ts.sys, dirname(path)).options);
  }
  return optionsByConfig.get(path);
}

function isForTypesOnly({ isTypeOnly, importClause, exportClause }) {
  const names = (importClause?.namedBindings ?? exportClause)?.elements ?? [];
  const areAllTypes = !importClause?.name && names.length > 0 && names.every((name) => name.isTypeOnly);
  return isTypeOnly || importClause?.isTypeOnly || areAllTypes;
}

/** The project's own files that a file loads when it runs. */
function readImports(file, text) {
  const names = [];
  function visit(node) {
    if (node.moduleSpecifier && !isForTypesOnly(node)) names.push(node.moduleSpecifier.text);
    if (node.expression?.kind === ts.SyntaxKind.ImportKeyword) names.push(node.arguments[0].text);
    ts.forEachChild(node, visit);
  }
  visit(ts.createSourceFile(file, text, ts.ScriptTarget.Latest));
  return names
    .filter(Boolean)
    .map((name) => ts.resolveModuleName(name, file, compilerOptionsFor(file), ts.sys).resolvedModule?.resolvedFileName)
    .filter((path) => path && !path.includes('/node_modules/'))
    .map((path) => resolve(path));
}

function importsOf(file) {
  if (!importsByFile.has(file)) importsByFile.set(file, readImports(file, readFileSync(file, 'utf8')));
  return importsByFile.get(file);
}

/** The shortest chain of imports that leads from a file back to it. */
function cycleThrough(start) {
  const chains = new Map([[start, []]]);
  for (const [file, chain] of chains) {
    for (const next of importsOf(file)) {
      if (next === start) return [...chain, start];
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return null;
}

export const noCycle = {
  create: (context) => ({
    Program(node) {
      const { filename, sourceCode, cwd } = context;
      importsByFile.set(filename, readImports(filename, sourceCode.text));
      const cycle = cycleThrough(filename)?.map((file) => relative(cwd, file));
      if (cycle) context.report({ loc: node.loc.start, message: `Import cycle: ${cycle.join(' → ')}` });
    },
  }),
};
