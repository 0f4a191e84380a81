from datetime import date

from fanchant.api.schemas import ApiOutput


class EditorOverview(ApiOutput):
    reported_target_count: int
    failing_source_count: int
    giveaways_to_draw_count: int
    prizes_to_send_count: int
    # The Monday, in Korea, of this week or else the next, when no giveaway ends in it.
    week_without_giveaway: date | None
