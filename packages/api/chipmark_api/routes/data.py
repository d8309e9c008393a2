from typing import Annotated

from fastapi import APIRouter, Query, Response

from chipmark_api import schemas
from chipmark_api.routes.dependencies import Claims, Context
from chipmark_api.services import accounts, export, export_csv, wipe

router = APIRouter(tags=["data"])


@router.get("/export", responses={200: {"model": schemas.ExportDocument, "content": {"text/csv": {"schema": {"type": "string"}}}}})
def export_data(
    context: Context,
    claims: Claims,
    export_format: Annotated[schemas.ExportFormat, Query(alias="format")] = "json",
    delimiter: schemas.CsvDelimiter = ",",
) -> Response:
    document = export.build_export_document(context.database, user_id=claims.user_id)
    headers = {"Content-Disposition": f'attachment; filename="chipmark.{export_format}"'}
    if export_format == "csv":
        return Response(export_csv.render_csv(document, delimiter=delimiter), media_type="text/csv", headers=headers)
    return Response(document.model_dump_json(indent=2), media_type="application/json", headers=headers)


@router.post("/data/wipe")
def wipe_data(context: Context, claims: Claims, body: schemas.WipeRequest) -> schemas.WipeResponse:
    """Deletes all clubs, sessions and shots, and keeps the profile."""
    return wipe.wipe_data(context.database, user_id=claims.user_id, expected_wiped_at=body.expected_wiped_at)


@router.delete("/account", status_code=204)
def delete_account(context: Context, claims: Claims) -> None:
    accounts.delete_account(context.database, user_id=claims.user_id)
