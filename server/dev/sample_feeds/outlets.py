from dataclasses import dataclass

from fanchant.models.sources import SourceType


@dataclass(frozen=True)
class Outlet:
    id: str
    name: str
    source_type: SourceType
    uses_atom: bool = False

    @property
    def site_url(self) -> str:
        return f"https://{self.id}.example"

    @property
    def feed_url(self) -> str:
        return f"{self.site_url}/feed.xml"


OUTLETS = (
    Outlet("official-channel", "Official channel", SourceType.OFFICIAL, uses_atom=True),
    Outlet("official-notices", "Official notice", SourceType.OFFICIAL),
    Outlet("sample-wire", "Sample Wire", SourceType.NEWS),
    Outlet("encore-ledger", "Encore Ledger", SourceType.NEWS),
    Outlet("b-side-bulletin", "B-Side Bulletin", SourceType.NEWS, uses_atom=True),
    Outlet("mapo-courier", "Mapo Courier", SourceType.NEWS),
    Outlet("front-row-frames", "Front Row Frames", SourceType.IMAGE, uses_atom=True),
    Outlet("loop-archive", "The Loop Archive", SourceType.FAN),
    Outlet("stagecam-club", "Stagecam Club", SourceType.VIDEO),
    Outlet("lightstick-social", "Lightstick Social", SourceType.SOCIAL),
)
