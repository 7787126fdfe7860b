import { ASSET_BUDGET_MB, BYTECODE_BUDGET_MB, exportApp } from './exportApp';

const NON_PRODUCTION_PATH = /^\/?(\.\.\/)*(dev|tests|backend)\//;

const failures: string[] = [];
for (const { platform, bytecodeMb, assetsMb, sourcePaths } of exportApp()) {
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} of ${BYTECODE_BUDGET_MB} MB, ` +
      `assets ${assetsMb.toFixed(2)} of ${ASSET_BUDGET_MB} MB, ${sourcePaths.length} modules`,
  );
  if (bytecodeMb > BYTECODE_BUDGET_MB) failures.push(`${platform} bytecode exceeds its budget`);
  if (assetsMb > ASSET_BUDGET_MB) failures.push(`${platform} assets exceed their budget`);
  for (const sourcePath of sourcePaths.filter((source) => NON_PRODUCTION_PATH.test(source))) {
    failures.push(`${platform} bundle contains ${sourcePath}`);
  }
}
for (const failure of failures) console.error(failure);
process.exitCode = failures.length === 0 ? 0 : 1;
