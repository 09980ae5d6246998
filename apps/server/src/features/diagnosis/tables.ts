import type { Coverage } from '@home-energy/core/api/diagnosis';
import type { Answers } from '@home-energy/core/rules/diagnosis/answers';
import type { DiagnosisResult } from '@home-energy/core/rules/diagnosis/diagnose';
import type { Generated, Selectable } from 'kysely';
import type { JsonColumn } from '../../db/columns.ts';

export interface DiagnosisTables {
  diagnoses: {
    id: Generated<string>;
    sequence: Generated<number>;
    homeId: string;
    answers: JsonColumn<Answers>;
    coverage: JsonColumn<Coverage>;
    result: JsonColumn<DiagnosisResult>;
    createdAt: string;
  };
}

export type DiagnosisRow = Selectable<DiagnosisTables['diagnoses']>;
