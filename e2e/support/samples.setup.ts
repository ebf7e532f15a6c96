import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { test as setup } from '@playwright/test';
import { SAMPLE_REPORT_PATH } from './samples';

setup('write the sample report', () => {
  mkdirSync(path.dirname(SAMPLE_REPORT_PATH), { recursive: true });
  execFileSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-m',
    'dev.samples.report',
    SAMPLE_REPORT_PATH,
  ]);
});
