import { resolve } from 'node:path'
import { defineConfig } from '@playwright/test'
import { findChromium } from './scripts/programs'

const PORT = Number(process.env.E2E_PORT ?? 4173)
const BUILD = process.env.E2E_BUILD ?? 'dist/web'

export const CAMERA_FEED = resolve(__dirname, 'dist/flat-camera.y4m')

export default defineConfig({
  testDir: resolve(__dirname, 'e2e'),
  globalSetup: resolve(__dirname, 'e2e/support/make-feed.ts'),
  outputDir: resolve(__dirname, `test-results/${PORT}`),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  // Filming runs in real time, which a starved machine can upset. A retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['camera', 'microphone'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FEED}`,
      ],
    },
  },
  webServer: {
    command: `npx sirv ${BUILD} --single --quiet --host 127.0.0.1 --port ${PORT}`,
    cwd: __dirname,
    url: `http://127.0.0.1:${PORT}`,
  },
})
