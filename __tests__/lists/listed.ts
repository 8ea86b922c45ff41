import {monthOf, today} from '../../src/domain/calendar';
import {FIRST_PAGE} from '../../src/domain/paging';
import {readEntryList} from '../../src/store/lists/lists.reads';

export const thisMonth = () => ({month: monthOf(today()), today: today()});

/** Every page of a list. */
export const listed = async (journal, category, view = {}) => {
  const rows = [];
  let cursor = FIRST_PAGE;
  while (cursor) {
    const page = await readEntryList(
      journal,
      {category, search: '', ...thisMonth(), ...view},
      cursor,
    );
    rows.push(...page.rows);
    cursor = page.next;
  }
  return rows;
};

/** A list as "section: text" lines. */
export const linesOf = async (journal, category, view) =>
  (await listed(journal, category, view)).map(
    ({section, entry}) => `${section}: ${entry.text}`,
  );
