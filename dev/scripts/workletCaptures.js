// Jest and the browser run worklets as plain functions, so an invalid capture fails only on a phone.
const path = require('node:path');

const ts = require('typescript');

/** The Babel plugin turns the inline callbacks of these functions and gesture methods into worklets. */
const WORKLET_CALLEE_PATTERN = new RegExp(
  '^(scheduleOnUI|useDerivedValue|useFrameCallback|useAnimated(Props|Reaction|ScrollHandler|Style)' +
    '|with(Decay|Spring|Timing)|Gesture\\..*\\.on[A-Z]\\w+)$',
  's',
);

function listDescendants(node) {
  return node.getChildren().flatMap((child) => [child, ...listDescendants(child)]);
}

function isCallTo(node, calleePattern) {
  return ts.isCallExpression(node) && calleePattern.test(node.expression.getText());
}

function isWorklet(node) {
  if (!ts.isFunctionLike(node)) return false;
  const hasDirective = node.body?.statements?.[0]?.getText() === "'worklet';";
  return hasDirective || isCallTo(node.parent, WORKLET_CALLEE_PATTERN);
}

/** Returns undefined unless `identifier` names a function whose body is in the app's source. */
function findFunctionDefinition(checker, identifier) {
  const symbol = checker.getSymbolAtLocation(identifier);
  const isImported = symbol?.flags & ts.SymbolFlags.Alias;
  const declaration = (isImported ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  const value = declaration?.initializer ?? declaration;
  const definition = value && isCallTo(value, /^useCallback$/) ? value.arguments[0] : value;
  return ts.isFunctionLike(definition) && definition.body ? definition : undefined;
}

function describeInvalidCapture(checker, worklet, identifier) {
  const definition = findFunctionDefinition(checker, identifier);
  if (!definition || isCallTo(identifier.parent, /^scheduleOnRN$/)) return undefined;
  if (ts.findAncestor(definition, (ancestor) => ancestor === worklet)) return undefined;
  if (!isWorklet(definition)) return 'is not a worklet';
  const isDefinedLater =
    definition.getSourceFile() === worklet.getSourceFile() && definition.pos > worklet.pos;
  return isDefinedLater ? 'is defined after the worklet that captures it' : undefined;
}

/** Returns one message per function in src/ that a worklet refers to and cannot call on the UI thread. */
function listInvalidWorkletCaptures(rootDirectory) {
  const configPath = path.join(rootDirectory, 'tsconfig.json');
  const { options } = ts.getParsedCommandLineOfConfigFile(configPath, {}, ts.sys);
  const program = ts.createProgram([path.join(rootDirectory, 'index.ts')], options);
  const checker = program.getTypeChecker();
  const sourceFiles = program.getSourceFiles().filter(({ fileName }) => !fileName.includes('/node_modules/'));

  const messages = [];
  for (const worklet of sourceFiles.flatMap(listDescendants).filter(isWorklet)) {
    const filePath = path.relative(rootDirectory, worklet.getSourceFile().fileName);
    for (const identifier of listDescendants(worklet).filter(ts.isIdentifier)) {
      const description = describeInvalidCapture(checker, worklet, identifier);
      if (description) messages.push(`${filePath}: ${identifier.text} ${description}`);
    }
  }
  return messages;
}

module.exports = { listInvalidWorkletCaptures };
