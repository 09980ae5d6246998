/** A fault in an article's files, which the operator can correct. */
export class ArticleError extends Error {}
