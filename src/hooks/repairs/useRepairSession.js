import { useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { getMistake } from '../../domain/records/selectors.js';
import { gradeAttempt } from '../../domain/repairs/grading.js';
import { addSessionActivity } from '../../domain/repairs/repairSession.js';
import { saveRepairSession, saveReview } from '../../services/repairs.js';
import { useActivityTimer } from '../useActivityTimer.js';
import { useRecordStore } from '../useRecords.js';
import { useRepairQueue } from './useRepairQueue.js';

function readPracticeItems(recordStore, mistakeIds) {
	return mistakeIds
		.map((mistakeId) => ({ card: null, mistake: getMistake(recordStore, mistakeId) }))
		.filter((item) => item.mistake !== null);
}

/**
 * Reviews today's due cards or, with `mistakeIds`, practises those mistakes without a card.
 * A review is `{ card, mistake, answer, grade }`. `card` is as it was when the session started, `answer` is
 * `{ transcript, selfCheckReason, proposedGrade }`, and `answer` and `grade` are null until they are given.
 */
export function useRepairSession(mistakeIds) {
	const { clock, random } = useServices();
	const recordStore = useRecordStore();
	const timer = useActivityTimer();
	const { dueItems } = useRepairQueue();
	const sessionRef = useRef(null);
	const [reviewIndex, setReviewIndex] = useState(0);
	const [reviews, setReviews] = useState(() => {
		const items = mistakeIds ? readPracticeItems(recordStore, mistakeIds) : dueItems;
		return items.map((item) => ({ ...item, answer: null, grade: null }));
	});
	const review = reviews[reviewIndex] ?? null;

	function updateReview(changedFields) {
		setReviews((currentReviews) =>
			currentReviews.map((other, index) => (index === reviewIndex ? { ...other, ...changedFields } : other))
		);
	}

	function saveActivity({ reviewCount }) {
		sessionRef.current = addSessionActivity(sessionRef.current, {
			reviewCount,
			durationMs: timer.finishLap(),
			now: new Date(clock.now()),
			createId: random.createId,
		});
		saveRepairSession({ recordStore, repairSession: sessionRef.current });
	}

	function selectGrade(grade) {
		if (review.card) {
			saveReview({ recordStore, clock, cardBeforeReview: review.card, grade });
		}
		saveActivity({ reviewCount: review.grade === null ? 1 : 0 });
		updateReview({ grade });
	}

	function submitAnswer({ transcript, selfCheckReason }) {
		const { native, said } = review.mistake;
		const proposedGrade = selfCheckReason ? null : gradeAttempt({ transcript, native, said }).grade;
		updateReview({ answer: { transcript, selfCheckReason, proposedGrade } });
		if (proposedGrade) {
			selectGrade(proposedGrade);
		}
	}

	function advanceSession() {
		saveActivity({ reviewCount: 0 });
		setReviewIndex(reviewIndex + 1);
	}

	return {
		reviews,
		review,
		reviewIndex,
		submitAnswer,
		skipAnswer: () => submitAnswer({ transcript: '', selfCheckReason: null }),
		selectGrade,
		retryReview: () => updateReview({ answer: null, grade: null }),
		advanceSession,
	};
}
