import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PlanningError,
  type PlanningErrorCode,
  type PlanRequest,
  type RoutePlan,
} from '../../domain/planner';
import { usePlatform } from '../context/platform';
import { useServices } from '../context/services';
import { waitForPaint } from '../utils/waitForPaint';

export interface RoutePreview {
  status: 'idle' | 'planning' | 'cancelled' | 'failed' | 'ready';
  /** The previous request's plan remains during the first time slice, which avoids flicker. */
  plan: RoutePlan | null;
  /** Within 0..1 once planning has outlasted one time slice; otherwise null. */
  progress: number | null;
  errorMessage: string | null;
  cancel: () => void;
  retry: () => void;
}

interface Outcome {
  request: PlanRequest | null;
  status: RoutePreview['status'];
  plan?: RoutePlan;
  progress?: number;
  errorCode?: PlanningErrorCode;
}

/** Bounds the renders during one plan. */
const PROGRESS_STEP_COUNT = 20;
const IDLE: Outcome = { request: null, status: 'idle' };

/** Plans the memoised `request` while its screen is in front, without blocking the UI. A new request aborts the one before. */
export function useRoutePreview(request: PlanRequest | null): RoutePreview {
  const { t } = useTranslation();
  const { crashReporter } = usePlatform();
  const { routePlanner } = useServices();
  const [outcome, setOutcome] = useState(IDLE);
  const isCurrent = outcome.request === request;
  const isSettled = isCurrent && outcome.status !== 'planning';
  const shouldPlan = useIsFocused() && !isSettled;

  useEffect(() => {
    if (!request) {
      setOutcome(IDLE);
    }
    if (!request || !shouldPlan) {
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    function reportOutcome(result: Omit<Outcome, 'request'>): void {
      if (!signal.aborted) {
        setOutcome(previous =>
          previous.request === request && previous.status === 'cancelled'
            ? previous
            : { ...result, request },
        );
      }
    }
    let reportedStep = -1;
    function onProgress(ratio: number): void {
      const step = Math.floor(ratio * PROGRESS_STEP_COUNT);
      if (step > reportedStep) {
        reportedStep = step;
        reportOutcome({ status: 'planning', progress: ratio });
      }
    }
    waitForPaint()
      .then(() => routePlanner.getPlan(request, { signal, onProgress }))
      .then(
        plan => reportOutcome({ status: 'ready', plan }),
        error => {
          const errorCode =
            error instanceof PlanningError ? error.code : undefined;
          if (!errorCode && !signal.aborted) {
            crashReporter.captureError(error);
          }
          reportOutcome({ status: 'failed', errorCode });
        },
      );
    return () => controller.abort();
  }, [request, shouldPlan, routePlanner, crashReporter]);

  const { status, plan = null, progress = null, errorCode } = outcome;
  const errorMessage = errorCode
    ? t(`planner.error.${errorCode}`)
    : t('paths.preview.failed');
  return {
    status: isCurrent ? status : 'planning',
    plan,
    progress,
    errorMessage: status === 'failed' ? errorMessage : null,
    cancel: () => setOutcome({ request, status: 'cancelled' }),
    retry: () => setOutcome(IDLE),
  };
}
