// The emulator's discovery process does not inherit this variable, which keeps Google's libraries from
// probing for a metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

// The dev functions grant a subscription to anyone, so they must never serve a real project.
if (!process.env.GCLOUD_PROJECT?.startsWith('demo-')) {
	throw new Error(
		`dev/functions needs a project id that starts with "demo-" (GCLOUD_PROJECT: ${process.env.GCLOUD_PROJECT})`
	);
}
