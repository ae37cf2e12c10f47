import { difference } from 'es-toolkit';
import { stemmer } from 'stemmer';
import { eng } from 'stopword';
import { termKey } from '../../../core/content/terms';

/** How people in the field and people on phones abbreviate. Formal aliases are in the glossary. */
const SHORTHAND = new Map(
  Object.entries({
    bx: 'behavior',
    bxs: 'behaviors',
    tx: 'treatment',
    dx: 'diagnosis',
    fx: 'function',
    fxn: 'function',
    sr: 'reinforcer',
    reinf: 'reinforcement',
    pos: 'positive',
    neg: 'negative',
    ext: 'extinction',
    pref: 'preference',
    mult: 'multiple',
    sched: 'schedule',
    def: 'definition',
    info: 'information',
    clt: 'client',
    pt: 'patient',
    yr: 'year',
    wk: 'week',
    wks: 'weeks',
    u: 'you',
    pls: 'please',
    plz: 'please',
  }),
);

/** Words about asking and studying, which say nothing of the topic. */
const STUDY_TALK = `
  whats wats wat hows whos why when does doesnt dont didnt cant wont isnt not no its im ive id thats
  theres theyre youre she hes shes us so just really actually exactly basically honestly totally
  completely again always ever even else will shall ok okay yes yeah hi hey hello thanks thank please
  sorry lol idk ugh help explain explaining tell define mean means meaning meant stands called term
  word name know knowing understand understanding remember learn study studying studied confused
  confusing confuse struggling struggle stuck lost mixing mnemonic trick tip tips example examples ex
  difference differences between vs versus v compare compared simple simpler simply plain english quick
  quickly thing things stuff something someone somebody anyone one kind sort lot bit need want wanna gonna give
  getting going question questions q exam exams quiz mock mocks textbook chapter professor instructor
  dumb walk refresher pros cons couldnt wouldnt shouldnt topic unit clicking
  summarize summary overview elaborate clarify detail details today tonight tomorrow yesterday
  explained mentioned thinks went remembering reviewing memorize flashcard flashcards classmate tutor`;

/** Stop words elsewhere, but here they tell one procedure from another. */
const RELATIONS = `
  before after between same other out up over more most never each only all take said how`;

const listOf = (words: string) => words.trim().split(/\s+/);
const UNSEARCHED = new Set(difference(eng, listOf(RELATIONS)));
const FILLER = new Set([...eng, ...listOf(STUDY_TALK)]);

/** Lower-case words without punctuation. "FR5" is two words. */
export function wordsOf(text: string): string[] {
  const words = termKey(text).match(/[a-z]+|\d+/g) ?? [];
  return words.map(word => SHORTHAND.get(word) ?? word);
}

export const isSearched = (word: string) => /^[a-z]{2}/.test(word) && !UNSEARCHED.has(word);

/** Could be what a message is about. The other searched words only help to choose a lesson. */
export const isTopical = (word: string) => isSearched(word) && !FILLER.has(word);

/** These turn up in questions on every topic, and on pay and exam fees too. */
export const isCredential = (stem: string) =>
  ['rbt', 'bcba', 'bcaba', 'bacb', 'aba'].includes(stem);

/** The cut joins what the stemmer leaves apart, such as "supervise" and "supervisor". */
export const stemOf = (word: string) => stemmer(word).slice(0, 7);

export const stemsOf = (words: string[]) => words.filter(isSearched).map(stemOf);

/** A word, then those that could take its place in a phrase. */
const INTERCHANGEABLE = new Map(
  [
    'the a an his her their your my',
    'he she they you i we',
    'him them me',
    'someone somebody',
    'is are was were',
    'child kid boy girl learner client student toddler teen',
    'technician rbt tech therapist',
    'analyst bcba',
    'parent mom dad mother father caregiver',
    '0 two three four five six seven eight nine ten twenty thirty',
  ].flatMap(group => listOf(group).map((word, _, [first = word]) => [word, first] as const)),
);

/** For matching phrases: "every 5 minutes" is "every ten minutes", and "a boy" is "the learner". */
export const looseStemOf = (word: string) =>
  stemOf(/^\d/.test(word) ? '0' : (INTERCHANGEABLE.get(word) ?? word));
