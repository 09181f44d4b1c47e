import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { getMistake } from '../../domain/records/selectors.js';
import { applyChosenGrade, applyEvaluation, createAttempt } from '../../domain/repairs/repairAttempt.js';
import { buildPhrase } from '../../domain/repairs/repairCards.js';
import { addRepairActivity } from '../../domain/repairs/repairSession.js';
import { saveRepairSession, saveReview } from '../../services/repairs.js';
import { useAnswerEvaluation } from '../audio/useAnswerEvaluation.js';
import { useActivityTimer } from '../useActivityTimer.js';
import { useProfile } from '../useProfile.js';
import { useRecordStore } from '../useRecords.js';
import { useRepairQueue } from './useRepairQueue.js';

const NO_ANSWER = { transcript: null, selfCheckReason: null, samples: null };

function buildPracticeItems(recordStore, { mistakeIds = [], phrases = [] }) {
	return [...mistakeIds.map((mistakeId) => getMistake(recordStore, mistakeId)), ...phrases.map(buildPhrase)]
		.filter((mistake) => mistake !== null)
		.map((mistake) => ({ card: null, mistake, mistakes: [mistake] }));
}

// A debrief that arrives during the repair session can merge a mistake into a card and restart its intervals.
function refreshUngradedReview(review, storedItems) {
	if (!review?.card || review.grade !== null) {
		return review;
	}
	return { ...review, ...storedItems.find(({ card }) => card.id === review.card.id) };
}

/**
 * Reviews today's due cards or, when `practice` is `{ mistakeIds?, phrases? }`, practises those without a card.
 * A review is a repair item, with `card` as it was before its first grade, plus its latest `attempt` and its
 * `grade`, which are null until they are given.
 */
export function useRepairSession(practice) {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();
	const { profile } = useProfile();
	const timer = useActivityTimer();
	const { items: storedItems, dueItems } = useRepairQueue();
	const { status: evaluationStatus, requestEvaluation, clearEvaluation } = useAnswerEvaluation();
	const repairSessionRef = useRef(null);
	const [reviewIndex, setReviewIndex] = useState(0);
	const [reviews, setReviews] = useState(() => {
		const items = practice ? buildPracticeItems(recordStore, practice) : dueItems;
		return items.map((item) => ({ ...item, attempt: null, grade: null }));
	});
	const review = refreshUngradedReview(reviews[reviewIndex] ?? null, storedItems);

	// A verdict that the user never saw must not grade a card.
	useEffect(() => clearEvaluation, [clearEvaluation]);

	function updateReview(changedFields) {
		setReviews((currentReviews) =>
			currentReviews.map((other, index) => (index === reviewIndex ? { ...other, ...changedFields } : other))
		);
	}

	function saveActivity(gradedReviews) {
		repairSessionRef.current = addRepairActivity(repairSessionRef.current, {
			reviewCount: gradedReviews.length,
			reviewedCardIds: gradedReviews.filter(({ card }) => card !== null).map(({ card }) => card.id),
			durationMs: timer.consumeElapsedMs(),
			now: new Date(clock.now()),
			createId: random.createId,
		});
		saveRepairSession({ recordStore, repairSession: repairSessionRef.current });
	}

	function saveGrade(grade) {
		if (review.card) {
			saveReview({ recordStore, clock, cardBeforeReview: review.card, grade });
		}
		saveActivity(review.grade === null ? [review] : []);
		updateReview({ card: review.card, grade });
	}

	function recordAttempt(attempt) {
		updateReview({ attempt });
		if (review.grade === null && attempt.grade !== null) {
			saveGrade(attempt.grade);
		}
	}

	async function submitAnswer(answer) {
		const attempt = createAttempt(answer, review.mistakes);
		recordAttempt(attempt);
		if (attempt.outcome !== 'reworded') {
			return;
		}
		const { intentIt, native } = review.mistake;
		const request = { task: 'phrase', intentIt, native, answer: attempt.transcript, level: profile.level };
		const evaluation = await requestEvaluation(request);
		if (evaluation) {
			recordAttempt(applyEvaluation(attempt, evaluation));
		}
	}

	function chooseGrade(grade) {
		clearEvaluation();
		updateReview({ attempt: applyChosenGrade(review.attempt, grade) });
		saveGrade(grade);
	}

	// A card keeps the grade of its first attempt, and a practice takes that of its last.
	function retryReview() {
		clearEvaluation();
		updateReview({ attempt: null, grade: review.card ? review.grade : null });
	}

	function advanceReview() {
		clearEvaluation();
		saveActivity([]);
		setReviewIndex(reviewIndex + 1);
	}

	function startPractice(practiceReviews) {
		setReviews(practiceReviews.map((other) => ({ ...other, card: null, attempt: null, grade: null })));
		setReviewIndex(0);
	}

	return {
		reviews,
		review,
		reviewIndex,
		isEvaluating: evaluationStatus === 'pending',
		submitAnswer,
		skipAnswer: () => submitAnswer(NO_ANSWER),
		chooseGrade,
		retryReview,
		advanceReview,
		startPractice,
	};
}
