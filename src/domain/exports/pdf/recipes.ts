import { escape } from 'html-escaper';
import {
  formatBasicAmount,
  formatBasicName,
  formatIdeaStyle,
  formatKcal,
} from '../../ideas/labels';
import type { Idea } from '../../ideas/types';
import { formatLocalDate } from '../../planning/localDate';
import type { NightWithIdeas } from '../../planning/types';
import { SAFETY_NOTE, THAWING_NOTE } from '../../safetyNote';
import type { PrintTheme } from './types';

const PICTURE_SIZE_PX = 88;

interface PlannedRecipe {
  idea: Idea;
  /** Where the week uses the idea: `Monday`, `Friday’s backup`. */
  usages: string[];
}

/** Returns each idea of `nights` once, in order of first use. */
function listRecipes(nights: NightWithIdeas[]): PlannedRecipe[] {
  const recipesById = new Map<string, PlannedRecipe>();

  function addUsage(idea: Idea | null, usage: string): void {
    if (idea) {
      const usages = recipesById.get(idea.id)?.usages ?? [];
      recipesById.set(idea.id, { idea, usages: [...usages, usage] });
    }
  }

  for (const { date, idea, backupIdea } of nights) {
    const weekday = formatLocalDate(date, 'EEEE');
    addUsage(idea, weekday);
    addUsage(backupIdea, `${weekday}’s backup`);
  }
  return [...recipesById.values()];
}

function renderIngredient(name: string, amount: string): string {
  return `<li><span class="fill">${escape(name)}</span> <b>${escape(amount)}</b></li>`;
}

function renderIngredients(idea: Idea): string {
  const items = idea.items.map(({ label, state, piecesLabel }) =>
    renderIngredient(
      state === 'cooked' ? `${label}, cooked` : label,
      piecesLabel,
    ),
  );
  const basics = idea.basics.map(basic =>
    renderIngredient(formatBasicName(basic, idea), formatBasicAmount(basic)),
  );
  return [...items, ...basics].join('');
}

function renderStep(step: string, index: number): string {
  return `<li><b class="step-number">${index + 1}</b> <span class="fill">${escape(step)}</span></li>`;
}

function renderRecipe(
  { idea, usages }: PlannedRecipe,
  theme: PrintTheme,
): string {
  const { svg, backgroundColor } = theme.drawIdea(idea, PICTURE_SIZE_PX);
  const facts = [
    formatIdeaStyle(idea.style),
    `${idea.minutes} min`,
    `Feeds ${idea.servingCount}`,
    `${formatKcal(idea.kcalApprox)} for the whole dish`,
  ];
  return `<article class="recipe">
    <header>
      <figure style="background: ${backgroundColor}">${svg}</figure>
      <div class="fill">
        <p class="overline">${usages.join(' · ')}</p>
        <h2>${escape(idea.title)}</h2>
        <p class="secondary">${escape(facts.join(' · '))}</p>
      </div>
    </header>
    <div class="columns">
      <div class="ingredients">
        <h3 class="overline">You’ll need</h3>
        <ul>${renderIngredients(idea)}</ul>
      </div>
      <div class="steps fill">
        <h3 class="overline">Steps</h3>
        <ol>${idea.steps.map(renderStep).join('')}</ol>
      </div>
    </div>
    <footer class="secondary">${THAWING_NOTE} ${SAFETY_NOTE}</footer>
  </article>`;
}

/** Renders the recipe of each idea that `nights` use as a meal or a backup. */
export function renderRecipes(
  nights: NightWithIdeas[],
  theme: PrintTheme,
): string {
  return listRecipes(nights)
    .map(recipe => renderRecipe(recipe, theme))
    .join('');
}
