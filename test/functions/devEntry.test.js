import { spawnSync } from 'node:child_process';

describe('the dev functions entry', () => {
	it('refuses to load for a project that is not a demo project', () => {
		const { status, stderr } = spawnSync(process.execPath, ['dev/functions/index.js'], {
			env: { GCLOUD_PROJECT: 'sciolto-production', METADATA_SERVER_DETECTION: 'none' },
			encoding: 'utf8',
		});

		expect(status).toBe(1);
		expect(stderr).toContain('starts with "demo-" (GCLOUD_PROJECT: sciolto-production)');
	});
});
