from fanchant.errors import InvalidInputError


class ArticleIncompleteError(InvalidInputError):
    code = "article_incomplete"
