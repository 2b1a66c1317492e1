import { EMPTY_CV } from '@onhand/core/testing/empty-cv';

/** A plain model of XP, stacks and ranks. It shares no code with the server, on purpose. */

const HOURS_PER_PERIOD = { hour: 1, month: 151.67, year: 1820 };
const DAY_MS = 86_400_000;
const parisDateFormat = new Intl.DateTimeFormat('sv', { timeZone: 'Europe/Paris' });

function normalizeText(text: string) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().replace(/ +/g, ' ').trim();
}

function countDistinct(texts: string[]) {
  return new Set(texts.map(normalizeText)).size;
}

export class RankingModel {
  rules = {
    identity: 50,
    activities: 20,
    locations: 20,
    contracts: 20,
    salary: 20,
    skills: 40,
    experiences: 30,
    education: 20,
    motivation: 50,
    slots: 40,
    streak: 10,
  };

  seekers = [];

  addSeeker(id: string, now: Date) {
    this.seekers.push({
      id,
      ...EMPTY_CV,
      is_available: true,
      hasPhoto: false,
      lastActiveMs: now.getTime(),
      lastUseDay: null,
      streakDayCount: 0,
      rewards: [],
    });
  }

  recordUse(seeker, now: Date) {
    if (now.getTime() - seeker.lastActiveMs >= 5 * 60_000) seeker.lastActiveMs = now.getTime();
    const today = Date.parse(parisDateFormat.format(now)) / DAY_MS;
    if (today === seeker.lastUseDay) return;
    seeker.streakDayCount = today - 1 === seeker.lastUseDay ? seeker.streakDayCount + 1 : 1;
    seeker.lastUseDay = today;
    if (seeker.streakDayCount % 7 === 0 && seeker.rewards.length < 5) {
      seeker.rewards.push(this.rules.streak);
    }
  }

  getSectionXp(seeker) {
    const { rules } = this;
    let xp = 0;
    if (seeker.first_name && seeker.hasPhoto) xp += rules.identity;
    if (seeker.activity_ids.length > 0) xp += rules.activities;
    if (seeker.city_ids.length > 0) xp += rules.locations;
    if (seeker.contract_types.length > 0) xp += rules.contracts;
    if (seeker.salary_amount !== null) xp += rules.salary;
    if (countDistinct(seeker.skills) >= 3) xp += rules.skills;
    if ([...seeker.motivation.trim()].length >= 100) xp += rules.motivation;
    if (seeker.slots.length > 0) xp += rules.slots;
    xp +=
      rules.experiences * Math.min(5, countDistinct(seeker.experiences.map((row) => row.title)));
    xp += rules.education * Math.min(3, countDistinct(seeker.education.map((row) => row.title)));
    return xp;
  }

  getXp(seeker) {
    return seeker.rewards.reduce((sum, points) => sum + points, this.getSectionXp(seeker));
  }

  getCompletionPct(seeker) {
    const { rules } = this;
    const sumOfRules = Object.values(rules).reduce((sum, points) => sum + points);
    const maximumXp = sumOfRules - rules.streak + 4 * rules.experiences + 2 * rules.education;
    return Math.floor((100 * this.getSectionXp(seeker)) / maximumXp);
  }

  sortSeekers(seekers) {
    return seekers.toSorted(
      (first, second) =>
        this.getXp(second) - this.getXp(first) ||
        second.lastActiveMs - first.lastActiveMs ||
        (first.id < second.id ? -1 : 1),
    );
  }

  listStack(activityId: number, cityId: number) {
    return this.sortSeekers(
      this.seekers.filter(
        (seeker) =>
          seeker.is_available &&
          seeker.first_name !== '' &&
          seeker.activity_ids.includes(activityId) &&
          seeker.city_ids.includes(cityId),
      ),
    );
  }

  matchesFilters(seeker, { contractTypes, skills, weekdays, minXp, maxHourlySalary }) {
    const hourlySalary = seeker.salary_amount / (HOURS_PER_PERIOD[seeker.salary_period] ?? 1);
    return (
      (contractTypes.length === 0 ||
        contractTypes.some((type) => seeker.contract_types.includes(type))) &&
      skills.every((skill) => seeker.skills.map(normalizeText).includes(normalizeText(skill))) &&
      weekdays.every((weekday) => seeker.slots.some((slot) => slot.weekday === weekday)) &&
      this.getXp(seeker) >= minXp &&
      hourlySalary <= maxHourlySalary
    );
  }

  listRanks(seeker) {
    return seeker.activity_ids.flatMap((activity_id) =>
      seeker.city_ids.map((city_id) => {
        const stack = this.listStack(activity_id, city_id);
        const stackWithSeeker = this.sortSeekers([...new Set([...stack, seeker])]);
        const index = stackWithSeeker.indexOf(seeker);
        const xp_gap =
          index === 0 ? null : this.getXp(stackWithSeeker[index - 1]) - this.getXp(seeker);
        return {
          activity_id,
          city_id,
          position: index + 1,
          xp_gap,
          is_visible: stack.includes(seeker),
        };
      }),
    );
  }
}
