// No compiler sees both sides of the bridge, so each is boiled down to the same lines of text, and those are compared.
import { EYE_SQUARE_SIDE } from '@photo-cleaner/core/scoring/eyeVisibility';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { MODULE, swiftFilesUnder } from './project';
import { readSwift } from './swift';

const SWIFT_KINDS: Record<string, string> = {
  String: 'string',
  URL: 'string',
  Int: 'number',
  Double: 'number',
  Bool: 'boolean',
  Void: 'void',
};

const captures = (text: string, pattern: RegExp): string[][] => [...text.matchAll(pattern)].map(([, ...all]) => all);

export function describeSwift(swift: string): string[] {
  const enums = captures(swift, /enum (\w+): String, Enumerable \{\s*case ([^}]+)\}/g);

  function kindOf(type = ''): string {
    if (type.endsWith('?')) return `${kindOf(type.slice(0, -1))}?`;
    if (type.startsWith('[') && !type.includes(':')) return `${kindOf(type.slice(1, -1))}[]`;
    return SWIFT_KINDS[type] ?? (enums.some(([name]) => name === type) ? 'string' : 'object');
  }

  function describeFunction([name, parameters, result, body]: string[]): string {
    const inputs = captures(parameters!, /(\w+): ([^,]+)/g).filter(([, type]) => type !== 'Promise');
    // A function that takes a promise names its result where it resolves it.
    const resolved = /\(\w+: (\S+)\) in\s+promise\.resolve/.exec(body!)?.[1];
    return `${name}(${inputs.map(([input, type]) => `${input}: ${kindOf(type)}`)}): ${kindOf(resolved ?? result)}`;
  }

  const functions = captures(swift, /AsyncFunction\("(\w+)"\) \{ \((.*?)\)(?: throws)? -> (\S+) in(.*?)\n {4}\}/gs);
  assert.equal(functions.length, captures(swift, /Function\("/g).length, 'A Swift function is of an unknown form.');
  return [
    ...captures(swift, /\bName\("(\w+)"\)/g).map(([name]) => `module ${name}`),
    ...captures(swift, /let (eyeSquareSide = \d+)/g).flat(),
    ...captures(swift, /\b(?:Events|sendEvent)\("(\w+)"/g).map(([name]) => `EngineEvent = ${name}`),
    ...functions.map(describeFunction),
    ...captures(swift, /Prop\("(\w+)"\) \{ \(view: (\w+), \w+: (\w+)\)/g).map(
      ([name, view, type]) => `${view}Props.${name}: ${kindOf(type)}`,
    ),
    ...captures(swift, /@Record\s+struct (\w+) \{([^}]+)\}/g).flatMap(([record, body]) =>
      captures(body!, /var (\w+): (.+)/g).map(([name, type]) => `${record}.${name}: ${kindOf(type)}`),
    ),
    ...enums.flatMap(([name, cases]) => captures(cases!, /(\w+)/g).map(([value]) => `${name} = ${value}`)),
    ...captures(swift, /class (\w+)Exception: Exception/g).map(
      ([name]) => `EngineErrorCode = ERR_${name!.replace(/(.)([A-Z])/g, '$1_$2').toUpperCase()}`,
    ),
  ];
}

export function describeTypeScript(): string[] {
  const path = join(MODULE, 'src/types.ts');
  const program = ts.createProgram([path], { strict: true, module: ts.ModuleKind.Preserve, types: [] });
  const checker = program.getTypeChecker();

  function kindOf(type: ts.Type): string {
    if (type.flags & ts.TypeFlags.Any) return 'unresolved';
    if (checker.isTypeAssignableTo(checker.getNullType(), type)) return `${kindOf(type.getNonNullableType())}?`;
    if (checker.isArrayType(type)) return `${kindOf(type.getNumberIndexType()!)}[]`;
    const isObject = (type.isUnion() ? type.types : [type]).every(({ flags }) => flags & ts.TypeFlags.Object);
    return isObject ? 'object' : checker.typeToString(checker.getBaseTypeOfLiteralType(type));
  }

  const describeValue = (value: ts.Symbol): string => `${value.name}: ${kindOf(checker.getTypeOfSymbol(value))}`;

  function describeMember(owner: string, member: ts.Symbol): string {
    const [call] = checker.getTypeOfSymbol(member).getCallSignatures();
    if (!call) return `${owner}.${describeValue(member)}`;
    return `${member.name}(${call.parameters.map(describeValue)}): ${kindOf(checker.getAwaitedType(call.getReturnType())!)}`;
  }

  const declared = checker.getExportsOfModule(checker.getSymbolAtLocation(program.getSourceFile(path)!)!);
  const loader = readFileSync(join(MODULE, 'src/native.ts'), 'utf8');
  return [
    ...captures(loader, /requireNative\w+<.+>\('(\w+)'\)/g).map(([name]) => `module ${name}`),
    `eyeSquareSide = ${EYE_SQUARE_SIDE}`,
    ...declared.flatMap((symbol) => {
      const type = checker.getDeclaredTypeOfSymbol(symbol);
      const values = (type.isUnion() ? type.types : [type]).filter((each) => each.isStringLiteral());
      if (values.length > 0) return values.map(({ value }) => `${symbol.name} = ${value}`);
      // Expo gives every module its `addListener`.
      const members = type.getProperties().filter(({ name }) => name !== 'addListener');
      return members.map((member) => describeMember(symbol.name, member));
    }),
  ];
}

export function moduleSwift(): string {
  return Object.values(readSwift(swiftFilesUnder(MODULE))).join('\n');
}

export function compareBridge(swift: readonly string[], typeScript: readonly string[]): void {
  const differences = [
    ...swift.filter((line) => !typeScript.includes(line)).map((line) => `Only in Swift: ${line}`),
    ...typeScript.filter((line) => !swift.includes(line)).map((line) => `Only in TypeScript: ${line}`),
  ];
  assert.ok(differences.length === 0, differences.join('\n'));
}

export function checkBridge(): void {
  compareBridge(describeSwift(moduleSwift()), describeTypeScript());
}
