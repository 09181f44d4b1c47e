import { z } from 'zod';
import { ServiceError } from '../errors.js';
import { parseJson } from '../parseJson.js';
import { postToProvider } from './providerRequest.js';

const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter'];
// Some chat templates put the opening <think> tag in the prompt, so the content has only the closing one.
const REASONING_PATTERN = /^(?!\s*[{`]).*?<\/think(ing)?>/s;

const choiceSchema = z.object({
	finish_reason: z.string().nullish(),
	message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const responseSchema = z.object({ choices: z.array(choiceSchema).min(1) });

/** Keeps the JSON Schema keywords that every server supports. `generateOutput` enforces lengths and ranges. */
function selectPortableKeywords({ type, enum: values, items, properties, anyOf }) {
	if (anyOf) {
		return { anyOf: anyOf.map(selectPortableKeywords) };
	}
	if (type === 'array') {
		return { type, items: selectPortableKeywords(items) };
	}
	if (type === 'object') {
		const entries = Object.entries(properties).map(([name, schema]) => [
			name,
			selectPortableKeywords(schema),
		]);
		return {
			type,
			properties: Object.fromEntries(entries),
			required: Object.keys(properties),
			additionalProperties: false,
		};
	}
	return { type, enum: values };
}

function buildRequestBody({ model, maxTokensField, extraBody }, prompt) {
	const schema = selectPortableKeywords(z.toJSONSchema(prompt.outputSchema));
	return {
		...extraBody,
		model,
		messages: [
			{ role: 'system', content: prompt.instructions },
			{ role: 'user', content: JSON.stringify(prompt.input) },
		],
		response_format: { type: 'json_schema', json_schema: { name: prompt.name, strict: true, schema } },
		[maxTokensField]: prompt.maxOutputTokens,
	};
}

/** Servers that do not enforce the schema can put reasoning, prose or a code fence around the object. */
function extractJsonObject(content) {
	const answer = content.replace(REASONING_PATTERN, '');
	return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

function buildOutputError(message) {
	return new ServiceError('internal', message, { reason: 'invalidModelOutput' });
}

function parseChoice({ finish_reason: finishReason, message }, promptName) {
	if (message.refusal) {
		throw buildOutputError(`The model refused the ${promptName} prompt`);
	}
	if (!message.content || INCOMPLETE_FINISH_REASONS.includes(finishReason)) {
		throw buildOutputError(`The ${promptName} output is incomplete (finish_reason: ${finishReason})`);
	}
	const output = parseJson(extractJsonObject(message.content));
	if (!output) {
		throw buildOutputError(`The ${promptName} output is not valid JSON`);
	}
	return output;
}

/** `readConfig` is called for each request, because secrets are not available when the module loads. */
export function createHttpLanguageModel(readConfig) {
	return {
		async generateJson(prompt) {
			const config = readConfig();
			const modelSettings = prompt.isInCall ? { ...config, ...config.callOverrides } : config;
			const { choices } = await postToProvider(config, {
				path: '/chat/completions',
				headers: { 'Content-Type': 'application/json' },
				body: JSON.stringify(buildRequestBody(modelSettings, prompt)),
				timeoutMs: prompt.timeoutMs,
				responseSchema,
			});
			return parseChoice(choices[0], prompt.name);
		},
	};
}
