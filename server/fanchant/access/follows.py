from sqlalchemy import ColumnElement, exists
from sqlalchemy.orm import aliased
from sqlmodel import col

from fanchant.access.viewer import UserIdExpression
from fanchant.models.relationships import Follow

# An alias, so that the conditions also work in a statement that selects from follows.
MatchingFollow = aliased(Follow, name="matching_follow")


def is_following(
    follower_id: UserIdExpression, followee_id: UserIdExpression
) -> ColumnElement[bool]:
    # IS TRUE keeps the planner from making this a join, which reads every follow before a LIMIT.
    return (
        exists()
        .where(
            col(MatchingFollow.follower_id) == follower_id,
            col(MatchingFollow.followee_id) == followee_id,
        )
        .correlate_except(MatchingFollow)
        .is_(True)
    )
