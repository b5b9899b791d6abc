import { readFileSync } from "node:fs";
import { Injectable } from "@nestjs/common";
import MiniSearch from "minisearch";
import { stemmer } from "stemmer";

const MOST_RESULTS = 25;

const REGULATIONS = JSON.parse(readFileSync(new URL("./regulations.json", import.meta.url)));

// A number keeps its points and slashes, so that "1910.147" and "2013/1471" are one term each.
const tokenize = (text) => text.match(/\d+(?:[./]\d+)*|\p{L}+/gu) ?? [];

// The list holds whole sections, so "1910.147(c)(4)" is looked up as "1910.147".
const asListed = (query) =>
  query.replace(/(\d),(\d)/g, "$1.$2").replace(/(\d)(\s*\(\w{1,4}\))+/g, "$1");

/** A rule's first keyword is what people most often call it. */
const withEverydayName = (rule) => ({ ...rule, everydayName: rule.keywords.split(",")[0] });

const isLongWord = (term) => /^\p{L}{5,}$/u.test(term);

@Injectable()
export class RegulationsService {
  constructor() {
    this.index = new MiniSearch({
      idField: "citation",
      fields: ["citation", "title", "topic", "keywords", "everydayName"],
      storeFields: ["title", "topic", "jurisdiction"],
      tokenize,
      processTerm: (term) => stemmer(term),
      searchOptions: {
        boost: { citation: 10, everydayName: 3, keywords: 2 },
        prefix: true,
        fuzzy: (term) => (isLongWord(term) ? 1 : 0),
      },
    });
    this.index.addAll(REGULATIONS.map(withEverydayName));
  }

  /** Rules that match every word, or failing that, those that match the most. */
  search(query) {
    const terms = asListed(query);
    const whole = this.index.search(terms, { combineWith: "AND" });
    const found = whole.length > 0 ? whole : this.index.search(terms, { prefix: false });
    return found
      .slice(0, MOST_RESULTS)
      .map(({ id, title, topic, jurisdiction }) => ({ citation: id, title, topic, jurisdiction }));
  }
}
