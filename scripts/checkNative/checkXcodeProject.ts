import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PBXFileReference, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { findFiles, PBXPROJ_PATH } from './project';

const MEMBER_PATTERN = /\.(mm|storyboard|swift|ttf|xcassets|xcprivacy)$/;
const DIRECTORIES_BY_TARGET = {
  SecondSupper: ['ios/SecondSupper', 'ios/Shared', 'assets/fonts'],
  DinnerWidgetExtension: ['ios/DinnerWidget', 'ios/Shared', 'assets/fonts'],
};

function getMemberPaths(target: PBXNativeTarget): string[] {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap(phase => phase.props.files)
    .map(file => file.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => join('ios', reference.getFullPath()));
}

/** Asserts that each target builds every source and resource file of its directories. */
export function checkXcodeProject(): void {
  const { targets } = XcodeProject.open(PBXPROJ_PATH).rootObject.props;
  for (const [name, directories] of Object.entries(DIRECTORIES_BY_TARGET)) {
    const target = targets.find(candidate => candidate.props.name === name);
    assert(PBXNativeTarget.is(target), `target ${name} does not exist`);

    const memberPaths = getMemberPaths(target);
    for (const path of findFiles(MEMBER_PATTERN, directories)) {
      assert(memberPaths.includes(path), `${path} is not in target ${name}`);
    }
    for (const path of memberPaths) {
      assert(existsSync(path), `${path} of target ${name} does not exist`);
    }
  }
}
