import {readFileSync, writeFileSync} from 'node:fs';
import {version} from '../../package.json';

// package.json is the source. Gradle and the app read it; Xcode and npm keep copies.
const XCODE_PROJECT = 'ios/Laneway.xcodeproj/project.pbxproj';
const XCODE_VERSION = /(?<=MARKETING_VERSION = )[^;]+/g;

export function versionProblems(): string[] {
  const copies: Record<string, string[]> = {
    [XCODE_PROJECT]: readFileSync(XCODE_PROJECT, 'utf8').match(
      XCODE_VERSION,
    ) ?? ['none'],
    'package-lock.json': [
      JSON.parse(readFileSync('package-lock.json', 'utf8')).version,
    ],
  };
  const problems = Object.entries(copies).flatMap(([file, versions]) =>
    versions
      .filter(copy => copy !== version)
      .map(copy => `${file} has ${copy}, and package.json has ${version}.`),
  );
  // Android's version code gives three digits to each part.
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    problems.push(`The stores take three numbers below 1000, not ${version}.`);
  }
  return problems;
}

export function copyVersionToXcode(): void {
  const project = readFileSync(XCODE_PROJECT, 'utf8');
  writeFileSync(XCODE_PROJECT, project.replace(XCODE_VERSION, version));
}
