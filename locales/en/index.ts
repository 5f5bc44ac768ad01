import { account } from './account';
import { catalogueTexts } from './catalogue';
import { common } from './common';
import { correctionTexts } from './corrections';
import { delegateTexts } from './delegate';
import { errors, validation } from './errors';
import { hardwareTexts } from './hardware';
import { importTexts } from './imports';
import { organizationTexts } from './organization';
import { planningTexts } from './planning';
import { recordTexts } from './records';
import { reportTexts } from './reports';
import { signIn } from './signIn';
import { statementTexts } from './statements';
import { vanTexts } from './vans';

/** A `*Texts` object holds several top-level keys, which no other file may repeat. */
export const en = {
  account,
  common,
  errors,
  signIn,
  validation,
  ...catalogueTexts,
  ...correctionTexts,
  ...delegateTexts,
  ...hardwareTexts,
  ...importTexts,
  ...organizationTexts,
  ...planningTexts,
  ...recordTexts,
  ...reportTexts,
  ...statementTexts,
  ...vanTexts,
};
