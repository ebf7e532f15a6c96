import { execSync } from 'node:child_process';
import { test as setup } from '@playwright/test';
import { API_URL } from './servers';

setup('seed the sample household', () => {
  execSync(`poetry -C server run python -m dev.seed ${API_URL}`);
});
